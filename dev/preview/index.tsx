import { createRoot } from 'react-dom/client';

import { createPreviewServices } from './createPreviewServices';
import { PreviewApp } from './PreviewApp';

const container = document.getElementById('root');
if (container === null) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(container).render(<PreviewApp services={createPreviewServices()} />);
