import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createEntitlementFunctions } from './entitlement/createEntitlementFunctions.js';
import { createPackageFunctions } from './packages/createPackageFunctions.js';

export function createFunctions({ purchaseVerifier }) {
  const firestore = getFirestore(initializeApp());
  return {
    ...createPackageFunctions({ firestore }),
    ...createEntitlementFunctions({ firestore, purchaseVerifier }),
  };
}
