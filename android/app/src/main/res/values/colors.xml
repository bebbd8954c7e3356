<resources>
    <color name="accent">#FF4E8C</color>
    <color name="page_background">#FFFFFF</color>
</resources>
