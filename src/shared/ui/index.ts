export { clsx as cn } from 'clsx';

export { Avatar } from './components/Avatar';
export { Badge, CountBadge, formatBadgeCount } from './components/Badge';
export {
  Button,
  FloatingActionButton,
  IconButton,
  type Action,
} from './components/Button';
export { Callout } from './components/Callout';
export { Card, Divider } from './components/Card';
export { Icon, IconTile, type IconComponent } from './components/Icon';
export { ListRow, RowGroup } from './components/ListRow';
export { Logo } from './components/Logo';
export { ProgressBar } from './components/ProgressBar';
export { Section, SectionLabel } from './components/Section';
export { StatTile } from './components/StatTile';
export { Text } from './components/Text';
export { Checkbox } from './fields/Checkbox';
export { Chip, FilterChips } from './fields/Chips';
export { Composer } from './fields/Composer';
export { DateTimeField, type DateTimeFieldProps } from './fields/DateTimeField';
export { FieldFrame } from './fields/FieldFrame';
export { RadioCard } from './fields/RadioCard';
export { SearchField } from './fields/SearchField';
export { SegmentedControl } from './fields/SegmentedControl';
export { SelectField, type SelectFieldProps } from './fields/SelectField';
export { SwitchRow, type SwitchRowProps } from './fields/SwitchRow';
export { TextField, type TextFieldProps } from './fields/TextField';
export { ImageGrid } from './images/ImageGrid';
export { ImageViewer } from './images/ImageViewer';
export { ListToolbar, PagedList } from './layout/PagedList';
export { Screen, useContentEndPadding } from './layout/Screen';
export { ScreenHeader, TabHeaderActionsContext } from './layout/ScreenHeader';
export { ScreenScroll } from './layout/ScreenScroll';
export { useRefreshControl } from './layout/useRefreshControl';
export type { ActionSheetOption } from './overlays/ActionSheet';
export {
  OverlayProvider,
  useActionSheet,
  useConfirm,
  useToast,
} from './overlays/OverlayProvider';
export { Sheet } from './overlays/Sheet';
export { EmptyState, type EmptyStateProps } from './states/EmptyState';
export { ErrorState, isNotFoundError } from './states/ErrorState';
export { QueryScreen } from './states/QueryScreen';
export { QueryView } from './states/QueryView';
export {
  CardListSkeleton,
  DetailSkeleton,
  GridSkeleton,
  RowListSkeleton,
  Skeleton,
  SkeletonGroup,
} from './states/Skeleton';
export {
  useTheme,
  type ContentColor,
  type ThemeColors,
  type Tone,
} from './theme/theme';
