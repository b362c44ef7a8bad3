import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import type { Colors } from '@/theme/colors';
import type { WidgetContent } from '../widget';

/** Both are absent in the placeholder that WidgetKit renders before the first timeline. */
interface IosWidgetProps {
  content?: WidgetContent;
  theme?: { colors: Colors; gradient: string[] };
}

/**
 * The `widget` directive compiles this function to a string that the extension evaluates. It can
 * use its props and the exports of @expo/ui, but no other module value and no Babel helper.
 */
export function renderIosWidget(props: IosWidgetProps): ReactElement {
  'widget';
  if (!props.content || !props.theme) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Deskglow</Text>;
  }
  const member = props.content.member;
  const notice = props.content.notice;
  const colors = props.theme.colors;
  const gradient = {
    type: 'linearGradient' as const,
    colors: props.theme.gradient,
    startPoint: { x: 0, y: 1 },
    endPoint: { x: 1, y: 0 },
  };

  function renderText(
    text: string,
    size: number,
    weight: 'regular' | 'semibold' | 'heavy',
    color: string
  ): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.8),
        ]}
      >
        {text}
      </Text>
    );
  }

  return (
    <VStack
      alignment="leading"
      spacing={8}
      modifiers={[
        padding({ all: 20 }),
        // iOS 16 ignores the container background, which iOS 17 requires.
        background(gradient),
        containerBackground(gradient, 'widget'),
        widgetURL(props.content.url),
      ]}
    >
      <HStack spacing={8}>
        <Image
          systemName="desktopcomputer"
          size={14}
          color={colors.onPrimary}
          modifiers={[
            frame({ width: 26, height: 26 }),
            background(colors.primary, shapes.roundedRectangle({ cornerRadius: 7 })),
          ]}
        />
        {renderText('Deskglow', 15, 'semibold', colors.onDark)}
        <Spacer />
        {member && (
          <HStack
            spacing={4}
            modifiers={[
              padding({ horizontal: 10, vertical: 5 }),
              background(colors.overlay, shapes.roundedRectangle({ cornerRadius: 10 })),
            ]}
          >
            <Image systemName="flame.fill" size={12} color={colors.warning} />
            {renderText(member.streak, 12, 'semibold', colors.onDark)}
          </HStack>
        )}
      </HStack>
      <Spacer />
      {member ? (
        <VStack alignment="leading" spacing={6}>
          <HStack alignment="firstTextBaseline" spacing={8}>
            {renderText(member.points, 50, 'heavy', colors.onDark)}
            {renderText(member.pointsLabel, 14, 'regular', colors.onDarkMuted)}
          </HStack>
          <HStack alignment="firstTextBaseline">
            {renderText(member.rankTitle, 17, 'semibold', colors.primary)}
            <Spacer />
            {renderText(member.nextRank, 12, 'regular', colors.onDarkMuted)}
          </HStack>
          <ProgressView value={member.rankFraction} modifiers={[tint(colors.primary)]} />
        </VStack>
      ) : (
        <HStack>
          <Spacer />
          <Image systemName="person.crop.circle" size={72} color={colors.primary} />
          <Spacer />
        </HStack>
      )}
      <Spacer />
      <HStack
        spacing={12}
        modifiers={[
          padding({ all: 14 }),
          background(colors.onDarkFill, shapes.roundedRectangle({ cornerRadius: 16 })),
        ]}
      >
        <Image systemName="trophy" size={22} color={colors.primary} />
        <VStack alignment="leading" spacing={2}>
          {renderText(notice.title, 14, 'semibold', colors.onDark)}
          {renderText(notice.detail, 12, 'regular', colors.onDarkMuted)}
        </VStack>
        <Spacer />
      </HStack>
    </VStack>
  );
}
