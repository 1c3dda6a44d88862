/** The authenticated caller of a request. */
export interface Actor {
  userId: string;
  /** The fleet's id; equal to `userId` for an owner. */
  ownerId: string;
  role: 'owner' | 'driver';
  /** The user's own driver record. */
  driverId: string;
  /** The fleet's time zone. */
  timeZone: string;
  /** The fleet has the paid tier now. */
  pro: boolean;
  /** When the owner archived this driver; null for an owner and for an active driver. */
  archivedAt: Date | null;
  tokenHash: string;
}
