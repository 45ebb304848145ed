import type { StoreName } from '../../domain/premium/api';
import type {
  EntitlementService,
  PurchaseOutcome,
  ServiceOptions,
  Status,
} from '../../domain/premium/service';
import { connectBackend } from './backend';
import { BillingError } from './fault';
import { openShop, type Sale } from './shop';
import { FREE, holdStatus } from './status';

interface Options extends ServiceOptions {
  backendUrl: string;
  store: StoreName;
}

const longest = (statuses: Status[]) =>
  statuses
    .filter(({ isPremium }) => isPremium)
    .reduce((best, next) => ((next.expiresAt ?? 0) > (best.expiresAt ?? 0) ? next : best), FREE);

/** The store sells, the backend verifies, and only the backend's word grants or ends premium. */
export function createStoreService(options: Options): EntitlementService {
  const { installId, store } = options;
  const backend = connectBackend(options.backendUrl);
  const status = holdStatus(options.known);
  // If this check fails the sale stays unfinished, and the store offers it to the next one.
  const shop = openShop(installId, (sale) => void check([sale]).catch(() => undefined));

  /** One at a time, so that a slow old answer cannot overwrite a newer one. */
  let running: Promise<unknown> = Promise.resolve();
  function check(sales: Sale[], storeFault?: unknown): Promise<Status> {
    const next = running.then(() => verify(sales, storeFault));
    running = next.catch(() => undefined);
    return next;
  }

  async function verify(sales: Sale[], storeFault: unknown) {
    // A store stops listing a purchase after a refund, but also when its account is signed out.
    // The kept receipt lets the backend tell which.
    const known = status.current;
    const tokens = new Set([...sales.map((sale) => sale.token), known.receipt]);
    const answers = new Map<string | null, Status>();
    let fault = storeFault;
    await Promise.all(
      [...tokens].map(async (token) => {
        if (!token) return;
        try {
          const verdict = await backend.verify({ installId, store, token });
          answers.set(token, { ...verdict, receipt: token });
        } catch (error) {
          fault = error;
        }
      }),
    );
    if (fault && answers.size === 0) throw fault;

    const unanswered = answers.has(known.receipt) ? [] : [known];
    const latest = await status.publish(longest([...answers.values(), ...unanswered]));
    for (const sale of sales) {
      const answer = answers.get(sale.token);
      // iOS redelivers until finished. Play refunds what is not, which is right if we gave nothing.
      if (answer && (answer.isPremium || store === 'apple')) {
        await sale.finish().catch(() => undefined);
      }
    }
    if (fault && !latest.isPremium) throw fault;
    return latest;
  }

  const getEntitlement = () => shop.owned().then(check, (fault: unknown) => check([], fault));

  async function getPlans() {
    const offers = await shop.offers(await backend.plans());
    if (offers.length === 0) throw new BillingError('noStore');
    return offers;
  }

  /** What the store's sales come to, or undefined if the backend says that they give nothing. */
  async function outcomeOf(sales: Sale[]): Promise<PurchaseOutcome | undefined> {
    if (sales.length === 0) return undefined;
    if (sales.some((sale) => !sale.token)) return 'pending';
    return check(sales).then(
      ({ isPremium }) => (isPremium ? 'purchased' : undefined),
      () => 'unconfirmed',
    );
  }

  async function purchase(planId: string): Promise<PurchaseOutcome> {
    // Asked afresh, so that nobody pays while the backend is down, or by an expired offer.
    const [offers, owned] = await Promise.all([getPlans(), shop.owned()]);
    const offer = offers.find(({ id }) => id === planId);
    if (!offer) return 'refused';
    // Play would sell the second plan to someone who has the first, and charge for both.
    const already = await outcomeOf(owned);
    if (already) return already;

    const sale = await shop.buy(offer);
    return typeof sale === 'string' ? sale : ((await outcomeOf([sale])) ?? 'unconfirmed');
  }

  return {
    getPlans,
    purchase,
    getEntitlement,
    restore: () => shop.restore().then(getEntitlement),
    onChange: status.onChange,
  };
}
