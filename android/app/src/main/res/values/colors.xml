<resources>
    <color name="accent">#1849D6</color>
    <color name="icon_background">#2459E8</color>
    <color name="launch_background">#0E1B33</color>
</resources>
