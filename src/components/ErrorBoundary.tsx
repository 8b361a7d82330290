import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { t } from '../i18n';
import { isNewerSchemaError } from '../services/runtime';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

interface ErrorBoundaryState {
  messageKey?: 'crash' | 'newerData';
}

/** Wraps the providers, so its fallback uses no component that needs the runtime or the navigator. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { messageKey: isNewerSchemaError(error) ? 'newerData' : 'crash' };
  }

  override render(): ReactNode {
    const { messageKey } = this.state;
    if (!messageKey) return this.props.children;
    return (
      <ScrollView className="flex-1 bg-background" contentContainerClassName="grow px-4 py-12">
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t(`common.${messageKey}.title`)}
          message={t(`common.${messageKey}.message`)}
        >
          {messageKey === 'crash' && (
            <Pressable
              role="button"
              className="min-h-12 justify-center rounded-4xl bg-accent px-5 py-2 active:opacity-60"
              onPress={() => this.setState({ messageKey: undefined })}
            >
              <Text variant="label" tone="onFill">
                {t('common.crash.action')}
              </Text>
            </Pressable>
          )}
        </EmptyState>
      </ScrollView>
    );
  }
}
