<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <include layout="@layout/widget_background" />

    <LinearLayout
        style="@style/WidgetContent"
        android:orientation="horizontal">

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="3"
            android:orientation="vertical">

            <include layout="@layout/widget_week_details" />
        </LinearLayout>

        <ImageView
            android:id="@+id/widget_image"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_marginStart="8dp"
            android:layout_weight="2"
            android:importantForAccessibility="no" />
    </LinearLayout>
</FrameLayout>
