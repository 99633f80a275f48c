<?xml version="1.0" encoding="UTF-8"?>
<document id="after-start" tab="CKL" category="Departure" title="After start">
  <action><challenge>APU</challenge><response>OFF</response></action>
  <condition text="If icing conditions exist:">
    <action><challenge>Engine anti-ice</challenge><response>ON</response></action>
    <action><challenge>Wing anti-ice</challenge><response>ON</response></action>
  </condition>
  <action><challenge>Ground crew</challenge><response>CLEAR</response></action>
</document>
