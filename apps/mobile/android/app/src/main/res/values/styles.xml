<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="colorAccent">@color/app_accent</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/splash_background</item>
        <item name="bootSplashLogo">@drawable/splash_moon</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

    <style name="WidgetRoot" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
    </style>

    <!-- TalkBack reads the root's description instead of these views. -->
    <style name="WidgetContent" parent="WidgetRoot">
        <item name="android:baselineAligned">false</item>
        <item name="android:clipToPadding">false</item>
        <item name="android:importantForAccessibility">noHideDescendants</item>
        <item name="android:padding">@dimen/widget_padding</item>
    </style>

    <style name="WidgetShape" parent="WidgetRoot">
        <item name="android:importantForAccessibility">no</item>
        <item name="android:scaleType">fitXY</item>
    </style>

    <!-- From API 26 the text shrinks to fit its fixed height, whatever the font scale. -->
    <style name="WidgetText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:autoSizeMaxTextSize">14sp</item>
        <item name="android:autoSizeMinTextSize">9dp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/widget_title</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Subtitle">
        <item name="android:autoSizeMaxTextSize">17sp</item>
        <item name="android:textSize">15sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:autoSizeMaxTextSize">28sp</item>
        <item name="android:fontFamily">sans-serif</item>
        <item name="android:textSize">24sp</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>
