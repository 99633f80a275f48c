<?xml version="1.0" encoding="UTF-8"?>
<document id="after-landing" tab="CKL" category="Arrival" title="After landing">
  <action><challenge>Weather radar</challenge><response>OFF</response></action>
  <action><challenge>Flaps and spoilers</challenge><response>RETRACTED</response></action>
  <action><challenge>APU</challenge><response>START</response></action>
</document>
