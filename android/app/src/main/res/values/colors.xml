<resources>
    <color name="primary">#1f3a89</color>
    <color name="accent">#f1c74b</color>
</resources>
