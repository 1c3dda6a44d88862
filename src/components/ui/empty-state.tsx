import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Card } from './card';
import { RoadIllustration } from './road-illustration';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Card className="gap-4">
      <RoadIllustration signIcon={icon} />
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}
