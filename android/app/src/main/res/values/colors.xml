<resources>
    <color name="bootsplash_background">#0b1511</color>

    <!-- Cursors and system dialogs. The app's theme is independent of the phone's,
         so this green has to show on both dark and light surfaces. -->
    <color name="accent">#5f8a5e</color>
</resources>
