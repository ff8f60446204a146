<?xml version="1.0" encoding="utf-8"?>
<!-- The rows of a vertical LinearLayout. -->
<merge xmlns:android="http://schemas.android.com/apk/res/android">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText.Title"
        android:layout_height="52dp"
        android:autoSizeMaxTextSize="20dp"
        android:gravity="bottom"
        android:maxLines="2"
        android:textSize="20sp" />

    <TextView
        android:id="@+id/widget_subtitle"
        style="@style/WidgetText"
        android:layout_height="20dp" />
</merge>
