<resources>
    <color name="ground">#F4F5F2</color>
    <color name="accent">#1B5E43</color>
    <color name="icon_ground">#1B5E43</color>
    <bool name="ground_is_light">true</bool>
</resources>
