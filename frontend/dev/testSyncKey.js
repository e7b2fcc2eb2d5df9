/** A valid sync key for tests and screenshots. It is public, so it protects nothing. */
export const TEST_SYNC_KEY = "V3HK-WETP-WGS8-GETN-WSSX-KETE-YYGN-TA7K";
