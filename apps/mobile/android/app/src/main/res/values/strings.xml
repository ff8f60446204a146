<resources>
    <string name="app_name">Tenmoons</string>
</resources>
