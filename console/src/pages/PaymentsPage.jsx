import { ReceiptText } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateRangeFilter,
  DownloadButton,
  FilterBar,
  Notice,
  PageHeader,
  SearchFilter,
  SelectFilter,
} from '../components/common';
import CompanyDialog from '../components/payments/CompanyDialog';
import PaymentStats from '../components/payments/PaymentStats';
import PaymentTable from '../components/payments/PaymentTable';
import RefundDialog from '../components/payments/RefundDialog';
import { useFilters } from '../hooks/useFilters';
import { useCompany, usePaymentList, usePaymentOverview } from '../hooks/usePayments';
import { PAYMENT_EXPORT_URL } from '../services/paymentsApi';

const FILTER_NAMES = ['q', 'purpose', 'from_date', 'to_date', 'has_failed_operation'];
const PURPOSES = ['ride', 'topup', 'plan'];

export default function PaymentsPage() {
  const { t } = useTranslation('payments');
  const filters = useFilters(FILTER_NAMES);
  const payments = usePaymentList(filters.params);
  const overview = usePaymentOverview().data;
  const company = useCompany().data;
  const [paymentToRefund, setPaymentToRefund] = useState(null);
  const [isCompanyOpen, setIsCompanyOpen] = useState(false);

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button
          variant="secondary"
          icon={ReceiptText}
          disabled={!company}
          onClick={() => setIsCompanyOpen(true)}
        >
          {t('company.title')}
        </Button>
        <DownloadButton url={PAYMENT_EXPORT_URL} fileName="payments.csv" params={filters.params} />
      </PageHeader>
      {company?.siret === '' && <Notice tone="warning">{t('company.incomplete')}</Notice>}
      {overview?.failed_operation_count > 0 && (
        <Notice
          tone="danger"
          action={
            <Button
              variant="secondary"
              size="small"
              onClick={() => filters.update({ has_failed_operation: 'true' })}
            >
              {t('failed.show')}
            </Button>
          }
        >
          {t('failed.notice', { count: overview.failed_operation_count })}
        </Notice>
      )}
      <PaymentStats overview={overview} />
      <FilterBar filters={filters}>
        <SearchFilter filters={filters} label={t('search')} />
        <SelectFilter
          filters={filters}
          name="purpose"
          label={t('columns.purpose')}
          options={PURPOSES.map((value) => ({ value, label: t(`purposes.${value}`) }))}
        />
        <DateRangeFilter filters={filters} />
      </FilterBar>
      <PaymentTable query={payments} filters={filters} onRefund={setPaymentToRefund} />
      {paymentToRefund && (
        <RefundDialog payment={paymentToRefund} onClose={() => setPaymentToRefund(null)} />
      )}
      {isCompanyOpen && <CompanyDialog company={company} onClose={() => setIsCompanyOpen(false)} />}
    </>
  );
}
