interface Props {
  onClose: () => void;
}

export function LogWeightSheet(_props: Props) {
  return null;
}
