import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { Codes } from './codes';
import { PhoneControls } from './phone-controls';
import { SimulatorControls } from './simulator-controls';
import './panel.css';

const queryClient = new QueryClient({ defaultOptions: { queries: { refetchInterval: 1500, retry: false } } });

export function Panel() {
  return (
    <QueryClientProvider client={queryClient}>
      <aside aria-label="Development panel" className="panel">
        <div>
          <Codes />
        </div>
        <div>
          <PhoneControls />
          <SimulatorControls />
        </div>
      </aside>
    </QueryClientProvider>
  );
}
