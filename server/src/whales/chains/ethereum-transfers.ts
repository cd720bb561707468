import { ASSET_DEFINITIONS, WHALE_ASSETS, type WhaleAsset } from '../assets.js';
import type { ExchangeDirectory } from '../labels/exchange-directory.js';
import { BURN_LABEL, MINT_LABEL } from '../labels/labels.js';
import type { ChainTransfer } from './chain-reader.js';
import type { EthereumLog, EthereumReceipt, EthereumTransaction } from './ethereum.schemas.js';
import { cancelRoundTrips, type Movement } from './round-trips.js';

export const ZERO_ADDRESS = '0x0000000000000000000000000000000000000000';
const BURN_ADDRESSES = [ZERO_ADDRESS, '0x000000000000000000000000000000000000dead'];

export const TRANSFER_TOPIC = '0xddf252ad1be2c89b69c2b068fc378daa952ba7f163c4a11628f55a4df523b3ef';
/** USDT logs `Issue(uint256)` and `Redeem(uint256)` instead of a transfer with the zero address. */
const ISSUE_TOPIC = '0xcb8241adb0c3fdb35b70c24ce35c5eb0c17af7431c99f827d44a445ca624176a';
const REDEEM_TOPIC = '0x702d5967f45f6513a38ffc42d6ba9bf230bd40e8f53b16363c7eb4fd2deb9a44';

const SUCCESS_STATUS = 1;
const ADDRESS_DIGIT_COUNT = 40;

/** Returns the ETH and token transfers of a successful transaction, less its round trips. */
export function extractEthereumTransfers(
  transaction: EthereumTransaction,
  receipt: EthereumReceipt,
  directory: ExchangeDirectory,
): ChainTransfer[] {
  if (receipt.status !== SUCCESS_STATUS) {
    return [];
  }
  const netMovements = WHALE_ASSETS.flatMap((asset) => {
    const movements = listMovements(asset, transaction, receipt);
    return cancelRoundTrips(movements).map((movement) => ({ ...movement, asset }));
  });
  return netMovements.map(({ asset, from, to, baseUnits }, transferIndex) => ({
    txHash: transaction.hash,
    transferIndex,
    asset,
    baseUnits,
    fromLabel: from === ZERO_ADDRESS ? MINT_LABEL : directory.getLabel(from),
    toLabel: BURN_ADDRESSES.includes(to) ? BURN_LABEL : directory.getLabel(to),
  }));
}

function listMovements(
  asset: WhaleAsset,
  transaction: EthereumTransaction,
  receipt: EthereumReceipt,
): Movement[] {
  if (asset === 'ETH') {
    const to = transaction.to ?? receipt.contractAddress;
    return to ? [{ from: transaction.from, to, baseUnits: transaction.value }] : [];
  }
  return receipt.logs
    .filter((log) => log.address === ASSET_DEFINITIONS[asset].contract && !log.removed)
    .flatMap((log) => decodeLog(log) ?? []);
}

function decodeLog({ address, topics, data }: EthereumLog): Movement | null {
  const [signature, fromTopic, toTopic] = topics;
  // An ERC-721 transfer has the same signature and a fourth topic.
  if (signature === TRANSFER_TOPIC && fromTopic && toTopic && topics.length === 3) {
    return { from: decodeAddress(fromTopic), to: decodeAddress(toTopic), baseUnits: BigInt(data) };
  }
  // These logs omit the issuer's wallet, so the contract's address represents it.
  if (signature === ISSUE_TOPIC) {
    return { from: ZERO_ADDRESS, to: address, baseUnits: BigInt(data) };
  }
  if (signature === REDEEM_TOPIC) {
    return { from: address, to: ZERO_ADDRESS, baseUnits: BigInt(data) };
  }
  return null;
}

function decodeAddress(topic: string): string {
  return `0x${topic.slice(-ADDRESS_DIGIT_COUNT)}`;
}
