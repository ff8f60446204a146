<?xml version="1.0" encoding="utf-8"?>
<!-- The image level, 0 to 10000, sets the width. -->
<scale xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/widget_progress_bar"
    android:scaleWidth="100%"
    android:scaleGravity="left|fill_vertical" />
