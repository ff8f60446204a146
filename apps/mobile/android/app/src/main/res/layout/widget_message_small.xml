<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <include layout="@layout/widget_background" />

    <LinearLayout
        style="@style/WidgetContent"
        android:orientation="vertical">

        <ImageView
            android:id="@+id/widget_image"
            android:layout_width="52dp"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:importantForAccessibility="no"
            android:scaleType="fitStart" />

        <include layout="@layout/widget_message_text" />
    </LinearLayout>
</FrameLayout>
