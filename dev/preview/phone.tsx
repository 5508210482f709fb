import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewServices } from './createPreviewServices';

const rootElement = document.getElementById('root');
if (rootElement) createRoot(rootElement).render(<App services={createPreviewServices()} />);
