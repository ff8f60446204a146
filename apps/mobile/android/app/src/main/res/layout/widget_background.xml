<?xml version="1.0" encoding="utf-8"?>
<!-- RemoteViews cannot recolour a gradient, so a fading layer is tinted over a solid one. -->
<merge xmlns:android="http://schemas.android.com/apk/res/android">

    <ImageView
        android:id="@+id/widget_gradient_start"
        style="@style/WidgetShape"
        android:src="@drawable/widget_gradient_start" />

    <ImageView
        android:id="@+id/widget_gradient_end"
        style="@style/WidgetShape"
        android:src="@drawable/widget_gradient_end" />
</merge>
