<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <include layout="@layout/widget_background" />

    <LinearLayout
        style="@style/WidgetContent"
        android:orientation="vertical">

        <include layout="@layout/widget_week_details" />
    </LinearLayout>
</FrameLayout>
