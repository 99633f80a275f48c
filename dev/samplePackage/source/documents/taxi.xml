<?xml version="1.0" encoding="UTF-8"?>
<document id="taxi" tab="CKL" category="Departure" title="Taxi">
  <action><challenge>Brakes</challenge><response>CHECKED</response></action>
  <action><challenge>Flight controls</challenge><response>FULL AND FREE</response></action>
  <action><challenge>Flaps</challenge><response>SET FOR TAKEOFF</response></action>
  <action><challenge>Departure briefing</challenge><response>CONFIRMED</response></action>
  <action><challenge>Cabin</challenge><response>READY</response></action>
</document>
