<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <include layout="@layout/widget_background" />

    <ImageView
        android:id="@+id/widget_image"
        android:layout_width="88dp"
        android:layout_height="88dp"
        android:layout_gravity="center"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_moons_pale" />
</FrameLayout>
