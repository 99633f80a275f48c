export function WhatChangedScreen() {
  return null;
}
