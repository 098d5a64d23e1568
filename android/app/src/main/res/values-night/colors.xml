<resources>
    <color name="ground">#0F1311</color>
    <color name="accent">#7CCBA2</color>
    <bool name="ground_is_light">false</bool>
</resources>
