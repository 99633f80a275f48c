<?xml version="1.0" encoding="UTF-8"?>
<document id="after-takeoff" tab="CKL" category="Departure" title="After takeoff">
  <action><challenge>Landing gear</challenge><response>UP</response></action>
  <action><challenge>Flaps</challenge><response>RETRACTED</response></action>
  <action><challenge>Packs</challenge><response>ON</response></action>
</document>
