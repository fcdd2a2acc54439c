<resources>
    <color name="brand">#0B6783</color>
    <color name="accent">@color/brand</color>
</resources>
