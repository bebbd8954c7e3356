<resources>
    <color name="page_background">#0B0B0F</color>
</resources>
