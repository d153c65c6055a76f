<resources>
    <color name="paper">#141416</color>
</resources>
