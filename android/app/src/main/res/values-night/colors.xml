<resources>
    <color name="accent">#6CC4DE</color>
</resources>
