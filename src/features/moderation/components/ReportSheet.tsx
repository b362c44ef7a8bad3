// UNBUILT

export function ReportSheet(_props: {
  targetType: 'setup' | 'entry' | 'post' | 'user';
  targetId: string;
  onClose: () => void;
}): null {
  return null;
}
