import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';

export function ErrorBanner({ title, message }: { title: string; message: string }): ReactElement {
  return <Banner isAlert icon={CircleAlert} tone="danger" title={title} message={message} />;
}
