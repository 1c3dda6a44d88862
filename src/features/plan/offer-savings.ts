import type { Offer } from '@/services/billing';

/** What a yearly `offer` saves over twelve months of the monthly one; 0 for any other. */
export function calculateSavingsCents(offer: Offer, offers: readonly Offer[]): number {
  const monthlyOffer = offers.find(({ period }) => period === 'month');
  return offer.period === 'year' && monthlyOffer ? Math.max(0, monthlyOffer.priceCents * 12 - offer.priceCents) : 0;
}
