<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Tenmoons</string>
    <string name="widget_name">Pregnancy week</string>
    <string name="widget_description">Your week and day at a glance.</string>
    <string name="widget_not_set_up">Tap to add your dates</string>
</resources>
