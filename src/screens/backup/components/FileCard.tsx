import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PointList } from '../../../components/PointList';

export function FileCard({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="rounded-3xl bg-inset p-4">
      <PointList points={[{ icon: FileText, tone: 'accent', title, message }]} />
    </View>
  );
}
