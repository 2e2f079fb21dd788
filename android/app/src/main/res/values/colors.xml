<resources>
    <color name="bootsplash_background">#0c5a3c</color>
</resources>
