<resources>
    <string name="app_name">StockAdvisor</string>
</resources>
