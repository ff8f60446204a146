<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_accent">#6420D6</color>
    <color name="app_background">#FAF8FF</color>
    <color name="splash_background">#26105C</color>

    <!-- The not-set-up state. Every other state takes its colours from the timeline. -->
    <color name="widget_gradient_start">#4A17AE</color>
    <color name="widget_gradient_end">#7B3BDD</color>
    <color name="widget_title">#FFFFFF</color>
    <color name="widget_detail">#F0E7FF</color>
</resources>
