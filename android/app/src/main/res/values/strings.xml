<resources>
    <string name="app_name">Stock Advisor</string>
</resources>
