import { z } from '@hono/zod-openapi';
import { DeliveryAddress } from '../../core/addresses/address-copy.ts';
import { Photo } from '../../core/media/photo.ts';
import { MemberSummary } from '../../core/members/member-summary.ts';
import { DELIVERY_SOURCES } from '../../platform/database/schema/deliveries.ts';
import { prizeStatus } from '../../platform/database/schema/prizes.ts';
import { createTextSchema, Id, makeNullable, Timestamp } from '../../platform/http/schemas.ts';

export const Delivery = z
  .object({
    id: Id,
    source: z.enum(DELIVERY_SOURCES),
    sourceTitle: z.string().nullable().openapi({ description: 'The contest, giveaway or sponsor' }),
    name: z.string(),
    image: makeNullable(Photo),
    cost: z.int().nullable(),
    status: z.enum([...prizeStatus.enumValues, 'expired']),
    address: makeNullable(DeliveryAddress),
    trackingCode: z.string().nullable(),
    cancelReason: z.string().nullable(),
    claimDeadline: Timestamp.nullable(),
    createdAt: Timestamp,
  })
  .openapi('Delivery');

export type Delivery = z.infer<typeof Delivery>;

export const OwnPrize = z.object({ prize: makeNullable(Delivery) }).openapi('OwnPrize');

export const PendingDelivery = z
  .object({
    ...Delivery.shape,
    requestedAt: Timestamp,
    member: MemberSummary,
    isMemberSuspended: z.boolean(),
    isPhoneShared: z.boolean().openapi({ description: 'Another account uses this phone number' }),
  })
  .openapi('PendingDelivery');

export type PendingDelivery = z.infer<typeof PendingDelivery>;

export const SourceParams = z.object({ sourceId: Id });

export const ClaimInput = z.object({ addressId: Id }).openapi('ClaimInput');

export const ShipmentInput = z
  .object({ trackingCode: createTextSchema(0, 60).default('') })
  .openapi('ShipmentInput');
