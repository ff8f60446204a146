<?xml version="1.0" encoding="utf-8"?>
<!-- The rows of a vertical LinearLayout. -->
<merge xmlns:android="http://schemas.android.com/apk/res/android">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText.Title"
        android:layout_height="32dp" />

    <TextView
        android:id="@+id/widget_subtitle"
        style="@style/WidgetText.Subtitle"
        android:layout_height="20dp" />

    <TextView
        android:id="@+id/widget_clinical_age"
        style="@style/WidgetText"
        android:layout_height="17dp" />

    <!-- A spacer: RemoteViews do not allow Space. -->
    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1" />

    <LinearLayout
        android:id="@+id/widget_size_row"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:baselineAligned="false"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <ImageView
            android:id="@+id/widget_size_image"
            android:layout_width="20dp"
            android:layout_height="20dp"
            android:layout_marginEnd="4dp"
            android:importantForAccessibility="no" />

        <TextView
            android:id="@+id/widget_baby_size"
            style="@style/WidgetText"
            android:layout_width="0dp"
            android:layout_height="18dp"
            android:layout_weight="1" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_countdown"
        style="@style/WidgetText"
        android:layout_height="18dp" />

    <FrameLayout
        android:id="@+id/widget_progress"
        android:layout_width="match_parent"
        android:layout_height="6dp"
        android:layout_marginTop="5dp">

        <ImageView
            android:id="@+id/widget_progress_track"
            style="@style/WidgetShape"
            android:alpha="0.2"
            android:src="@drawable/widget_progress_bar" />

        <ImageView
            android:id="@+id/widget_progress_fill"
            style="@style/WidgetShape"
            android:src="@drawable/widget_progress_fill" />
    </FrameLayout>
</merge>
