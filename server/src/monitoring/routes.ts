import { SALES_FAULTS, salesFaults } from '@gold-shop/core/orders/sellability';
import { overviewSchema } from '@gold-shop/core/shop/overview';
import { z } from 'zod';
import type { Api } from '../http/api';
import { isBankDown } from '../orders/attention';
import type { Services } from '../services';
import { alertStaff } from './alerts';
import { readOverview } from './overview';

const salesHealth = z.object({ reasons: z.array(z.enum([...SALES_FAULTS, 'bank_down', 'database_down'])) });

async function readSalesHealth(services: Services): Promise<z.infer<typeof salesHealth>> {
  try {
    const faults = salesFaults(await services.board.get(), services.now().getTime());
    return { reasons: (await isBankDown(services)) ? [...faults, 'bank_down'] : faults };
  } catch (err) {
    services.log.error({ err }, 'sales health not read');
    return { reasons: ['database_down'] };
  }
}

export function registerMonitoring(app: Api, services: Services): void {
  alertStaff(services);

  app.get(
    '/health/sales',
    {
      config: { access: 'public' },
      schema: {
        summary: 'For an uptime monitor: whether a fault stops sales',
        response: {
          200: salesHealth.describe('No fault. A pause or closing time is not one.'),
          503: salesHealth.describe('A fault stops sales'),
        },
      },
    },
    async (_request, reply) => {
      const health = await readSalesHealth(services);
      return reply.code(health.reasons.length > 0 ? 503 : 200).send(health);
    },
  );

  app.get(
    '/staff/overview',
    {
      config: { access: 'staff' },
      schema: { summary: 'What needs staff, and what is left to set up', response: { 200: overviewSchema } },
    },
    () => readOverview(services),
  );
}
