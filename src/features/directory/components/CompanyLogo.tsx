import { useImageSource } from '../../../shared/images';
import { Avatar } from '../../../shared/ui';
import type { Company } from '../types';

interface CompanyLogoProps {
  company: Company;
  size: 'md' | 'lg' | 'xl';
}

/** Shows the company's initials when it has no logo. */
export function CompanyLogo({ company, size }: CompanyLogoProps) {
  const source = useImageSource(company.logoImageId, 'thumbnail');
  return (
    <Avatar name={company.name} source={source} size={size} shape="square" />
  );
}
