<resources>
    <color name="accent">#8FB0FF</color>
</resources>
