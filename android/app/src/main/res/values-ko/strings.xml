<resources>
    <string name="app_name">스톡 어드바이저</string>
</resources>
