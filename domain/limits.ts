/** Every limit that a form shows and the server enforces. */
export const LIMITS = {
  pageSize: 20,

  emailLength: 254,
  codeDigits: 6,
  codeMinutes: 10,
  codeTries: 5,
  codesPerHour: 5,
  codesPerDay: 15,
  codesPerNetworkHour: 200,

  nameLength: 80,
  companyNameLength: 200,
  addressLength: 200,
  searchLength: 200,
  descriptionLength: 2000,
  messageLength: 2000,
  noteLength: 500,
  commentLength: 1000,
  pushTokenLength: 512,
  passkeys: 20,
  noticeDays: 60,

  photos: 8,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  /** A phone may go offline for days between uploading a photo and sending its request. */
  unusedPhotoHours: 7 * 24,

  daysAhead: 365,
  assistanceHours: 24,
  /** How long a reopened request whose dates have passed waits for new ones. */
  newDatesHours: 72,
  staleEmergencyMinutes: 30,
  rooms: 20,
  lowestFloor: -5,
  highestFloor: 60,
  weightKg: 60_000,
  dimensionCm: 3000,
  pallets: 66,
  roadKilometre: 2000,

  price: 1_000_000,
  counterRounds: 10,
  etaMinutes: 24 * 60,
  noShowGraceMinutes: 30,
  reviewEditDays: 14,

  taxRetryHours: 6,
  regions: 100,
  routes: 100,
  widerAlertMinutes: 5,
  widerAlertKm: 120,
} as const;
