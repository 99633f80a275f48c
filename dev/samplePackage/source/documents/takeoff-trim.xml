<?xml version="1.0" encoding="UTF-8"?>
<document id="takeoff-trim" tab="CKL" category="Departure" title="Takeoff CG / trim">
  <trimCalculator/>
  <action><challenge>Pitch trim</challenge><response>SET</response></action>
</document>
