import type { ReactElement } from 'react';
import {
  type ColorProp,
  FlexWidget,
  type FlexWidgetStyle,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
} from 'react-native-android-widget';
import { type ColorName, darkColors, gradients } from '@/theme/colors';
import { type TextVariant, textVariants } from '@/theme/typography';
import type { WidgetContent } from '../widget';
import { createIconSvg, type WidgetIconName } from './widgetIcons';

// The library calls these functions directly, outside React: they can use no hook, return no
// fragment and never return null.

const PADDING = 20;
const logo = require('../../../assets/splash-icon.png') as number;
const colors = darkColors as Record<ColorName, ColorProp>;
const row: FlexWidgetStyle = { flexDirection: 'row', alignItems: 'center', flexGap: 8 };
const fullRow: FlexWidgetStyle = { ...row, width: 'match_parent' };

function renderText(text: string, variant: TextVariant, color: ColorName): ReactElement {
  const { fontFamily, fontSize } = textVariants[variant];
  const style = { fontFamily, fontSize, color: colors[color] };
  return <TextWidget text={text} maxLines={1} truncate="END" style={style} />;
}

function renderIcon(name: WidgetIconName, size: number, color: ColorName): ReactElement {
  const svg = createIconSvg(name, colors[color]);
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

function renderHeader(streak: string | undefined): ReactElement {
  const chip = { backgroundColor: colors.overlay, borderRadius: 10, paddingHorizontal: 10 };
  return (
    <FlexWidget style={fullRow}>
      <ImageWidget image={logo} imageWidth={26} imageHeight={26} />
      <FlexWidget style={{ flex: 1 }}>{renderText('Deskglow', 'bodyStrong', 'onDark')}</FlexWidget>
      {streak && (
        <FlexWidget style={{ ...row, ...chip, flexGap: 4, paddingVertical: 4 }}>
          {renderIcon('flame', 13, 'warning')}
          {renderText(streak, 'captionStrong', 'onDark')}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function renderRank(member: NonNullable<WidgetContent['member']>, width: number): ReactElement {
  const bar = { height: 6, borderRadius: 3 };
  const fillWidth = Math.round(width * member.rankFraction);
  return (
    <FlexWidget style={{ width: 'match_parent', flexGap: 4 }}>
      <FlexWidget style={row}>
        {renderText(member.points, 'display', 'onDark')}
        {renderText(member.pointsLabel, 'body', 'onDarkMuted')}
      </FlexWidget>
      <FlexWidget style={{ ...fullRow, justifyContent: 'space-between' }}>
        {renderText(member.rankTitle, 'subheading', 'primary')}
        {renderText(member.nextRank, 'caption', 'onDarkMuted')}
      </FlexWidget>
      <FlexWidget style={{ ...bar, width: 'match_parent', backgroundColor: colors.onDarkFill }}>
        {fillWidth > 0 && (
          <FlexWidget style={{ ...bar, width: fillWidth, backgroundColor: colors.primary }} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

function renderNotice({ title, detail }: WidgetContent['notice']): ReactElement {
  const panel = { backgroundColor: colors.onDarkFill, borderRadius: 16, padding: 12 };
  return (
    <FlexWidget style={{ ...fullRow, ...panel, flexGap: 12 }}>
      {renderIcon('trophy', 24, 'primary')}
      <FlexWidget style={{ flex: 1, width: 0 }}>
        {renderText(title, 'bodyStrong', 'onDark')}
        {renderText(detail, 'caption', 'onDarkMuted')}
      </FlexWidget>
    </FlexWidget>
  );
}

/** `content` is undefined until the app has run once. */
export function renderAndroidWidget(
  content: WidgetContent | undefined,
  { width }: WidgetInfo
): ReactElement {
  const { url, member, notice } = content ?? {};
  const [from, , to] = gradients.wallet;
  // The widget is drawn as one bitmap, so a screen reader has only this label.
  const label = [
    member && `${member.points} ${member.pointsLabel}, ${member.rankTitle}, ${member.streak}`,
    notice ? `${notice.title}, ${notice.detail}` : 'Deskglow',
  ];
  return (
    <FlexWidget
      clickAction={url ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={url ? { uri: url } : {}}
      accessibilityLabel={label.filter(Boolean).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'space-between',
        padding: PADDING,
        borderRadius: 24,
        backgroundGradient: { from, to, orientation: 'BL_TR' },
      }}
    >
      {renderHeader(member?.streak)}
      {member ? renderRank(member, width - 2 * PADDING) : renderIcon('user', 72, 'primary')}
      {notice && renderNotice(notice)}
    </FlexWidget>
  );
}
