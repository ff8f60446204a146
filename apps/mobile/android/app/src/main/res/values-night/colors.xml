<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_accent">#C7ABFF</color>
    <color name="app_background">#130D24</color>
</resources>
