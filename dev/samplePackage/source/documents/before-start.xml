<?xml version="1.0" encoding="UTF-8"?>
<document id="before-start" tab="CKL" category="Departure" title="Before start">
  <action><challenge>Parking brake</challenge><response>SET</response></action>
  <action><challenge>Takeoff data</challenge><response>CHECKED</response></action>
  <action><challenge>Windows</challenge><response>CLOSED</response></action>
  <action><challenge>Doors</challenge><response>ARMED</response></action>
  <action><challenge>Beacon</challenge><response>ON</response></action>
  <action><challenge>Thrust levers</challenge><response>IDLE</response></action>
</document>
