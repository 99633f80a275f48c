<?xml version="1.0" encoding="UTF-8"?>
<document id="landing" tab="CKL" category="Arrival" title="Landing">
  <action><challenge>Cabin</challenge><response>SECURE</response></action>
  <action><challenge>Landing gear</challenge><response>DOWN, THREE GREEN</response></action>
  <action><challenge>Spoilers</challenge><response>ARMED</response></action>
  <action><challenge>Flaps</challenge><response>SET FOR LANDING</response></action>
</document>
