<resources>
    <!-- The library has a night variant, which would take precedence over values/styles.xml. -->
    <style name="SpinnerTimePickerDialog" parent="TimePickerTheme" />
</resources>
