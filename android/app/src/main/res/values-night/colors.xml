<resources>
    <color name="accent">#6CC5E0</color>
</resources>
